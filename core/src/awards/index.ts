export * from "./certificate-facts";
