const TESTS = '\\.test\\.tsx?$|/testing/';

const forbid = (name, comment, from, to) => ({ name, comment, severity: 'error', from, to });

module.exports = {
  forbidden: [
    forbid('no-cycles', 'Cycles make load order matter.', {}, { circular: true }),
    forbid(
      'core-stands-alone',
      'The rules run on the phone and the server alike.',
      { path: '^core/', pathNot: TESTS },
      { path: '^(app|server)/|node_modules/react' },
    ),
    forbid(
      'core-does-no-io',
      'Node modules do not exist on a phone.',
      { path: '^core/', pathNot: TESTS },
      { dependencyTypes: ['core'] },
    ),
    forbid('app-not-server', 'They share only core.', { path: '^app/' }, { path: '^server/' }),
    forbid('server-not-app', 'They share only core.', { path: '^server/' }, { path: '^app/' }),
    forbid(
      'ads-know-no-finances',
      'Holdings, trades, alerts and pins are never inputs to an ad, by any chain of imports.',
      { path: '^(core|app)/src/ads/', pathNot: TESTS },
      {
        path: '^(core/src|app/src/(state|screens|api))/(portfolio|alerts|pins)',
        reachable: true,
      },
    ),
    forbid(
      'feed-knows-only-the-slot',
      'The source of ads can change without a change to any screen.',
      { path: '^app/', pathNot: `^app/src/ads/|${TESTS}` },
      { path: '^app/src/ads/house/' },
    ),
    forbid(
      'no-test-code-in-source',
      'Test helpers do not ship.',
      { path: '^(core|app|server)/src/', pathNot: TESTS },
      { path: TESTS },
    ),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '^app/(dist|ios|android|public)/' },
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'default'],
      extensions: ['.ts', '.tsx', '.js', '.json'],
    },
  },
};
