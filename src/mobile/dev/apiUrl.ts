export const DEV_API_URL = process.env.SCORELARK_API_URL ?? 'http://localhost:8000'
