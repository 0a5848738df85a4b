/** A Babel plugin. Only Metro has `require.context`, which the app calls once, for its routes. */
module.exports = ({ template }) => ({
  visitor: {
    CallExpression(call) {
      if (!call.get("callee").matchesPattern("require.context")) return;
      const routes = JSON.stringify(require.resolve("./routes"));
      call.replaceWith(template.expression.ast(`require(${routes}).routeFiles`));
    },
  },
});
