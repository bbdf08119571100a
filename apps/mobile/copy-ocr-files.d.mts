export function copyOcrFiles(publicFolder: string): void;
