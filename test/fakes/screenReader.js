export function createFakeScreenReader() {
  const announced = [];
  return { announced, announce: (text) => announced.push(text) };
}
