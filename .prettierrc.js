module.exports = {
  arrowParens: 'avoid',
  bracketSameLine: true,
  printWidth: 80,
  singleQuote: true,
  trailingComma: 'all',
};
