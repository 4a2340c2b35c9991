export const unscopedOperations = ["reportKioskEvents"];

export const cases = {
  getKioskStatus: ({ device }) => ({ params: device }),
};
