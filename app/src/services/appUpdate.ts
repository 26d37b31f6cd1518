// An installed app is updated by the system, so there is nothing to wait for.

export function lookForUpdate(): void {}

export function onUpdateReady(_listener: () => void): () => void {
  return () => {};
}

export function switchToUpdate(): void {}
