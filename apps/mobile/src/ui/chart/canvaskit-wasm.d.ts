declare module 'canvaskit-wasm/bin/full/canvaskit.wasm' {
  const address: string;
  export default address;
}
