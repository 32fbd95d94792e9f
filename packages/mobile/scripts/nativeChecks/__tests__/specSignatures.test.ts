import {
  getJavaSpecSignatures,
  getKotlinOverrideSignatures,
  getObjectiveCSignatures,
} from '../specSignatures';

it('converts Java parameter types to Kotlin types', () => {
  const source =
    'public abstract void start(double delayMs, @Nullable String token); public abstract void stop();';

  expect(getJavaSpecSignatures(source)).toEqual([
    'start(Double, String?)',
    'stop()',
  ]);
});

it('reads a multiline Kotlin override', () => {
  const source =
    'override fun start(\n  delayMs: Double,\n  token: String?,\n) {}';

  expect(getKotlinOverrideSignatures(source)).toEqual([
    'start(Double, String?)',
  ]);
});

it.each([
  '- (void)start:(double)delayMs\n    token:(NSString *)token;',
  '- (void)start:(double)delayMs token:(NSString *)token\n{\n}',
])('normalizes the Objective-C method %j', source => {
  expect(getObjectiveCSignatures(source)).toEqual([
    '(void)start:(double)delayMs token:(NSString *)token',
  ]);
});
