export function useNewInsightCount(): number {
  return 0;
}
