import * as z from 'zod';

// The content security policy forbids `eval`, which zod's JIT compiler uses. Zod reads this option
// when a schema is created, so this module must be imported before `@wayload/core`.
z.config({ jitless: true });
