module.exports = {
  forbidden: [
    { name: 'no-cycles', from: {}, to: { circular: true } },
    {
      name: 'no-dev-or-test-in-shipped-code',
      from: { path: '^(domain|backend|frontend)/' },
      to: { path: '^(dev|test|bench)/' },
    },
    {
      name: 'domain-is-standalone',
      from: { path: '^domain/' },
      to: { path: '^(backend|frontend)/|^node_modules/(react|expo)' },
    },
    {
      name: 'no-node-modules-on-the-phone',
      from: { path: '^(domain|frontend)/src/' },
      to: { dependencyTypes: ['core'] },
    },
    {
      name: 'phone-and-server-share-only-domain',
      from: { path: '^(backend|frontend)/' },
      to: { path: '^(backend|frontend)/', pathNot: '^$1/' },
    },
    {
      name: 'features-import-each-others-index',
      from: { path: '^frontend/src/features/([^/]+)/' },
      to: {
        path: '^frontend/src/features/',
        pathNot: ['^frontend/src/features/$1/', '^frontend/src/features/[^/]+/index\\.ts$'],
      },
    },
    {
      name: 'shared-code-imports-no-feature',
      from: { path: '^frontend/src/', pathNot: '^frontend/src/(app|features)/' },
      to: { path: '^frontend/src/features/' },
    },
    {
      name: 'only-entries-import-app',
      from: { path: '^frontend/src/', pathNot: '^frontend/src/app/' },
      to: { path: '^frontend/src/app/' },
    },
    {
      name: 'only-entries-import-adapters',
      from: { path: '^frontend/src/', pathNot: '^frontend/src/device/' },
      to: { path: '^frontend/src/device/[eE]xpo' },
    },
  ].map((rule) => ({ ...rule, severity: 'error' })),
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '\\.test\\.ts$' },
    tsConfig: { fileName: 'tsconfig.json' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: { exportsFields: ['exports'], conditionNames: ['import', 'default'] },
  },
};
