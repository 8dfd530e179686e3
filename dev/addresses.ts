/** Where the development server and its data are found. */
export const DEV_API_PORT = 3000;
export const DEV_MAIL_PORT = 3001;
export const DEV_DATABASE = 'majung_dev';
