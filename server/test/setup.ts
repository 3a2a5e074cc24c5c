import fc from 'fast-check';

// A fixed seed keeps runs repeatable; TEST_SEED explores further.
fc.configureGlobal({ seed: Number(process.env.TEST_SEED ?? 20270106) });
