/** Something on this machine that its user can put right. The message says how. */
export class Obstacle extends Error {}

export function giveUp(error: unknown): never {
  console.error(error instanceof Obstacle ? `\n${error.message}\n` : error);
  process.exit(1);
}
