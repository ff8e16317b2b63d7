import fc from 'fast-check';
import { activateLanguage } from '@/lib/i18n';

// SEED and RUNS make the property tests take other paths, or run long.
fc.configureGlobal({ seed: Number(process.env.SEED ?? 1923), numRuns: Number(process.env.RUNS ?? 50) });

beforeEach(() => activateLanguage('en'));
activateLanguage('en');
