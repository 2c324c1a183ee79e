import path from 'node:path';

const NPM_SCRIPT_NAMES = ['admin', 'shop'];

/** Resolves a path argument against the directory in which the command was typed. */
export function resolveCallerPath(argument: string): string {
  // npm runs a script in the repository root, and keeps the caller's directory in INIT_CWD.
  // Under another script name, the variable is left over from an npm process that started the caller.
  const { INIT_CWD = '', npm_lifecycle_event: scriptName = '' } = process.env;
  return path.resolve(NPM_SCRIPT_NAMES.includes(scriptName) ? INIT_CWD : '', argument);
}
