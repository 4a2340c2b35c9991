import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import type { EnrollmentTarget } from "../../../Agent/enrollment.ts";
import { useServices } from "../../../Services/ServicesContext.ts";
import { useAgent } from "../AgentContext.ts";

/** On success the agent's state changes, and the navigator replaces the enrollment screens. */
export function useEnrollment(): UseMutationResult<unknown, Error, EnrollmentTarget> {
  const agent = useAgent();
  const { haptics } = useServices();
  return useMutation({
    mutationFn: (target: EnrollmentTarget) => agent.enroll(target),
    onSuccess: () => haptics.signalSuccess(),
  });
}
