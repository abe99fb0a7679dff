const resolveForWorklets = require("react-native-worklets/jest/resolver");

// That resolver looks for its own name in the path, and pnpm puts the name into the folders of its peers too.
module.exports = (request, options) =>
    resolveForWorklets(request, {
        ...options,
        basedir: options.basedir.replace(/^.*\.pnpm\/[^/]+/, ""),
        defaultResolver: (path, adjusted) => options.defaultResolver(path, { ...adjusted, basedir: options.basedir }),
    });
