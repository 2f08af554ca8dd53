import fc from 'fast-check';

// A fixed seed makes property tests reproducible; set PROPERTY_SEED to explore other cases.
fc.configureGlobal({ seed: Number(process.env.PROPERTY_SEED ?? 1) });
