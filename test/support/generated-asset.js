// Metro resolves an asset to a numeric module id. Tests need none of the generated files themselves.
module.exports = 1;
