export const SAMPLE_PARTNER_DEVICE_ID = '5a3f0c1e-7b2d-4e8a-9c6f-1d4b8e2a7c90';
