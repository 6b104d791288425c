/** 29,5 and −1,25 */
export const formatNet = (net: number): string => String(net).replace(".", ",").replace("-", "−");
