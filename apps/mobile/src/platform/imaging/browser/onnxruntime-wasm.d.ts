declare module 'onnxruntime-web/ort-wasm-simd-threaded.wasm' {
  const address: string;
  export default address;
}
