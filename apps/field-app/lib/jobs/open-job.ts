import { router } from "expo-router";

export function jobRoute({ id }: { id: string }): string {
  return `/jobs/${id}`;
}

export function openJob(job: { id: string }): void {
  router.navigate(jobRoute(job));
}
