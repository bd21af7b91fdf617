const resolveWithWorklets = require('react-native-worklets/jest/resolver');

// Chevrotain's packages declare only the `import` export condition, which Jest does not request.
module.exports = (request, options) =>
  resolveWithWorklets(
    request,
    request.includes('chevrotain') ? { ...options, conditions: ['import', 'default'] } : options,
  );
