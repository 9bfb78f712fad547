import fc from 'fast-check';

fc.configureGlobal({ seed: 311_035, numRuns: 200 });
