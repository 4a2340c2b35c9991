import { useMutation, useQueryClient, type UseMutationResult } from "@tanstack/react-query";
import { invalidateTopic, type Topic } from "./invalidation.ts";

/** A mutation that invalidates `topics` when it succeeds, and stays pending until their queries are refetched. */
export function useTopicMutation<Result, Variables = void>(
  topics: Topic[],
  mutationFn: (variables: Variables) => Promise<Result>,
): UseMutationResult<Result, Error, Variables> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: () => Promise.all(topics.map((topic) => invalidateTopic(queryClient, topic))),
  });
}
