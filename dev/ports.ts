export const DEV_PORTS = { api: 4000, portal: 5173, expo: 8081 };
