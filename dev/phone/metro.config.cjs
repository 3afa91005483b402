// A debug build requests "index" from Metro. With this project root, that is dev/phone/index.ts.
module.exports = { ...require('../../mobile/metro.config.js'), projectRoot: __dirname }
