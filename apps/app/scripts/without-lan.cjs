// Expo probes the local network at start and has no switch for it.
require('node:os').networkInterfaces = () => ({});
