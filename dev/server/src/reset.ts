import { prepareDemoDatabase } from './demo-database';
import { giveUp } from './obstacle';

await prepareDemoDatabase({ afresh: true }).catch(giveUp);
console.log('The demo data is back, dated from today. Start it with `npm run dev`.');
