/** Who runs this service, as the build was told. */
export const OPERATOR = {
  name: process.env.EXPO_PUBLIC_OPERATOR_NAME,
  email: process.env.EXPO_PUBLIC_OPERATOR_EMAIL,
};
