export function useOpenTaskCount(): number {
  return 0;
}
