packages:
    - "apps/*"
    - "libs/*"
    - "tools"

catalog:
    "@reduxjs/toolkit": ^2.11.2
    "@types/node": ^20.19.0
    async-mutex: ^0.5.0
    esbuild: ^0.27.0
    fast-check: ^4.3.0
    i18next: ^26.2.0
    tsx: ^4.20.0
    typescript: ~6.0.3
    vitest: ^4.1.6
    zod: ^4.7.3

confirmModulesPurge: false

ignoredBuiltDependencies:
    - esbuild

overrides:
    # Version 2 needs Node 22.
    sax: ^1.4.1
patchedDependencies:
    # A browser reads and tabs through rows in the page's order, which recycling would scramble.
    "@shopify/flash-list": patches/@shopify__flash-list.patch
    # In a browser, a write that runs out of quota must fail inside SQLite, or it can still commit later.
    expo-sqlite: patches/expo-sqlite.patch
updateNotifier: false
