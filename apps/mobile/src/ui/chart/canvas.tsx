export { PlotCanvas as Canvas } from './plot-canvas';
