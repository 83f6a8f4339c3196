declare module '*.wasm' {
  /** The address of the bundled file. */
  const address: string;
  export default address;
}
