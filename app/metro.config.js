const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);

// SQLite in a browser is WebAssembly.
config.resolver.assetExts.push("wasm");

// Swapping the module, where a flag would only hide it, keeps the simulator out of every bundle but the demo's.
config.resolver.resolveRequest = (context, name, platform) => {
  const leftOut = name === "@/demo" && process.env.LAKE_TRAIL_DEMO !== "1";
  return context.resolveRequest(context, leftOut ? "@/demo/absent" : name, platform);
};

module.exports = config;
