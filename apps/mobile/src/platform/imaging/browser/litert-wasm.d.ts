declare module '@litertjs/core/wasm/*.wasm' {
  const address: string;
  export default address;
}
