/** Only a web page declares its language. */
export function useDocumentLanguage(): void {}
