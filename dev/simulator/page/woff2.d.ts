declare module '*.woff2' {
  const fontUrl: string;
  export default fontUrl;
}
