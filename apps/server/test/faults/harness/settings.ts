export const SEED = Number(process.env.FAULT_SEED ?? 1);
export const KILL_COUNT = Number(process.env.FAULT_KILL_COUNT ?? 10);
/** The number of generated inputs for each route and for each state of the chat. */
export const INPUT_COUNT = Number(process.env.FAULT_INPUT_COUNT ?? 30);
