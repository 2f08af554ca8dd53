export function createFileForm(fieldName: string, content: Uint8Array, fields: Record<string, string> = {}) {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) form.append(name, value);
  form.append(fieldName, new Blob([new Uint8Array(content)]));
  return form;
}

export function createExtractionForm(image: Uint8Array) {
  return createFileForm('image', image, { kind: 'receipt', locale: 'en-US', today: '2026-03-02' });
}
