import { createLog } from '@wayload/server/platform/log';
import type { Mail } from '@wayload/server/platform/mail';
import { startServer } from '@wayload/server/server';
import { minBy } from 'es-toolkit';
import { latestCodeTo } from '../sign-in-code';
import { callerOf, type Caller } from './caller';
import type { Person } from './companies';

/** Before each step, a story yields the moment at which that step happens. */
export type Story<Outcome = void> = AsyncGenerator<number, Outcome, void>;

/** A server of the demo's own, whose clock shows the moment that a story has reached. */
export interface Stage {
  time(): number;
  /** Signs that person in the first time. */
  as(person: Person): Promise<Caller>;
  /** Interleaves the stories' steps in the order of time, for as long as `reaches` agrees. */
  play(stories: Story[], reaches: (moment: number) => boolean | Promise<boolean>): Promise<void>;
  close(): Promise<void>;
}

export async function openStage(databaseUrl: string): Promise<Stage> {
  const mails: Mail[] = [];
  const callers = new Map<Person, Caller>();
  let time = Date.now();

  const server = await startServer({
    database: { connectionString: databaseUrl, max: 3 },
    mailer: { send: async (mail) => void mails.push(mail) },
    log: createLog('error'),
    publicUrl: 'https://wayload.example',
    host: '127.0.0.1',
    port: 0,
    clock: () => new Date(time),
    jobs: [],
  });
  const origin = `http://127.0.0.1:${server.port}`;

  async function signIn({ email }: Person): Promise<Caller> {
    const visitor = callerOf(origin);
    await visitor('requestCode', { email });
    const { token } = await visitor('verifyCode', { email, code: latestCodeTo(email, mails) });
    return callerOf(origin, token);
  }

  return {
    time: () => time,

    async as(person) {
      const caller = callers.get(person) ?? (await signIn(person));
      callers.set(person, caller);
      return caller;
    },

    async play(stories, reaches) {
      const cues = new Set(stories.map((story) => ({ story, moment: 0 })));
      for (;;) {
        const cue = minBy([...cues], ({ moment }) => moment);
        if (!cue || !(await reaches(cue.moment))) return;

        // What a story does before it first names a moment happens in the present.
        time = cue.moment || Date.now();
        const step = await cue.story.next();
        if (step.done) cues.delete(cue);
        else cue.moment = step.value;
      }
    },

    close: () => server.stop(),
  };
}
