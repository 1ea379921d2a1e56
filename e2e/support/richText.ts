const span = (text: string) => ({ text, bold: false, italic: false, underline: false });
export const paragraph = (text: string) => ({ type: 'paragraph', checked: false, spans: [span(text)] });
export const checkItem = (text: string, checked = false) => ({ type: 'check', checked, spans: [span(text)] });
