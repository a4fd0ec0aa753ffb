export function createRandomId(): string {
  return Math.random().toString(36).slice(2)
}
