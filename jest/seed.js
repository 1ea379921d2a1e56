const { configureGlobal } = require('fast-check');

// Property tests see the same cases on every run; TEST_SEED explores others.
configureGlobal({ seed: Number(process.env.TEST_SEED ?? 1) });
