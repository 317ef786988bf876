import { configureGlobal } from 'fast-check';

configureGlobal({ seed: 42, numRuns: 200 });
