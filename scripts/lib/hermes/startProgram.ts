import { FontLibrary } from '@label-designer/generator/text/FontLibrary';

/** A function that can run on Node and on Hermes. Its input and output must survive JSON. */
export type Program<Input, Output> = (input: Input, fonts: FontLibrary) => Promise<Output>;

/** What `runOnHermes` defines before the bundle runs. The engine's shell cannot read files. */
export interface HermesHost<Input> {
  input: Input;
  /** Each font file as a string with one code unit per byte. */
  fontFiles: Partial<Record<string, string>>;
}

declare const HERMES_HOST: HermesHost<never>;
declare function print(line: string): void;

/** Runs `program` inside Hermes, and prints its output or error as one line of JSON. */
export function startProgram<Output>(program: Program<never, Output>): void {
  const fontBytes = new Map(
    Object.entries(HERMES_HOST.fontFiles).map(([fileId, text = '']) => [fileId, decodeBytes(text)]),
  );
  const fonts = new FontLibrary((fileId) => {
    const bytes = fontBytes.get(fileId);
    return bytes ? Promise.resolve(bytes) : Promise.reject(new Error(`fontFiles lacks "${fileId}"`));
  });
  program(HERMES_HOST.input, fonts).then(
    (output) => print(JSON.stringify({ output })),
    (error: Error) => print(JSON.stringify({ error: error.stack })),
  );
}

function decodeBytes(text: string): Uint8Array {
  const bytes = new Uint8Array(text.length);
  for (let index = 0; index < text.length; index++) bytes[index] = text.charCodeAt(index);
  return bytes;
}
