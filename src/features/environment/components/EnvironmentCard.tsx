export function EnvironmentCard(_: { operationId: string }) {
  return null;
}
