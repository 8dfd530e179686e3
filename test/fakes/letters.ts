export function fakeLetterFiles() {
  const files = new Map();
  return {
    files,
    read: async (name) => files.get(name) ?? null,
    write: async (name, text) => void files.set(name, text),
    remove: async (name) => void files.delete(name),
    clear: async () => files.clear(),
  };
}

/** What is printed collects in `printed`, and what is saved as a PDF in `shared`. */
export function fakePrinter() {
  const [printed, shared] = [[], []];
  return {
    printed,
    shared,
    fontUrl: async () => 'font.ttf',
    print: async (printout) => void printed.push(printout),
    sharePdf: async (printout) => void shared.push(printout),
    discard() {},
  };
}
