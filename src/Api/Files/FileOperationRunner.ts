import { createStore } from "zustand";
import { shallow } from "zustand/shallow";
import {
  isInProgress,
  isRunningLocally,
  getRequestTarget,
  type FileCommand,
  type FileFailure,
  type FileOperation,
  type FileRequest,
} from "../../Model/Files/fileOperation.ts";
import { createSerialExecutor } from "../../Model/serialExecutor.ts";
import type { Connection } from "../Connection/connection.ts";
import { invalidateTopic } from "../Connection/invalidation.ts";
import { isCurrentSession, useSessionStore } from "../Connection/sessionStore.ts";
import { applyToCachedDirectory, requestListing } from "./directories.ts";
import { createLocalFailure, createCommandFailure } from "./operationFailures.ts";
import { followCommand, receiveDownload, submitCommand, submitUpload, type StepContext } from "./operationSteps.ts";

type OperationInput = Pick<FileOperation, "deviceId" | "request"> & Partial<FileOperation>;

export type OperationOutcome = { operation: FileOperation; state: "succeeded" | "failed" | "cancelled" };

/** Runs the file operations of one console session. It belongs to no screen, so leaving one stops nothing. */
export class FileOperationRunner {
  readonly store = createStore<{ operations: FileOperation[] }>(() => ({ operations: [] }));
  readonly #outcomeListeners = new Set<(outcome: OperationOutcome) => void>();
  readonly #connection: Connection;
  readonly #controllers = new Map<string, AbortController>();
  /** Also holds the IDs of operations that ended, which an outdated list of open commands must not bring back. */
  readonly #knownIds = new Set<string>();
  /** Kept after Dismiss, since an app that received one from the share sheet may read it later. */
  readonly #downloadUris = new Set<string>();
  /** Two queues, so that no other request waits behind a large upload. */
  readonly #submissionQueues = { upload: createSerialExecutor(), other: createSerialExecutor() };

  constructor(connection: Connection) {
    this.#connection = connection;
    const unsubscribe = useSessionStore.subscribe(() => {
      if (isCurrentSession(connection.session)) return;
      unsubscribe();
      for (const operation of this.store.getState().operations) this.dismissOperation(operation);
      const { fileTransfer } = connection.services;
      void Promise.allSettled([...this.#downloadUris].map((uri) => fileTransfer.deleteTemporaryFile(uri)));
    });
  }

  /** Returns a function that unsubscribes. */
  onOutcome(listener: (outcome: OperationOutcome) => void): () => void {
    this.#outcomeListeners.add(listener);
    return () => void this.#outcomeListeners.delete(listener);
  }

  isDownloading(deviceId: string, path: string): boolean {
    return this.#listInProgress(deviceId).some(
      ({ request }) => request.type === "download" && request.payload.path === path,
    );
  }

  startOperation(input: OperationInput): void {
    const context = this.#addOperation(input);
    const submission = this.#enqueueSubmission(context);
    // If only the response was lost, the command is queued, and `resumeUnknownCommands` must show it again.
    submission.catch(() => this.#knownIds.delete(context.operation.id));
    void this.#runOperation(context, submission);
  }

  /** Shows an operation that is refused before anything is sent. */
  addRefusedOperation(input: OperationInput, message: string): void {
    this.#addOperation({ ...input, phase: "failed", failure: { message, recovery: "none" } });
  }

  /** Continues with an existing command: one that is open, or a finished download to fetch again. */
  resumeCommand(command: FileCommand): void {
    const { id, deviceId, type, payload } = command;
    const { localFile = null, totalBytes = 0 } = this.#findOperation(id) ?? {};
    this.#removeOperation(id);
    const context = this.#addOperation({
      id,
      deviceId,
      request: { type, payload } as FileRequest,
      localFile,
      totalBytes,
    });
    void this.#runOperation(context, Promise.resolve(command));
  }

  /** Picks up the commands that were sent before the app started, or from another phone. */
  resumeUnknownCommands(openCommands: FileCommand[]): void {
    for (const command of openCommands) if (!this.#knownIds.has(command.id)) this.resumeCommand(command);
  }

  retryOperation(operation: FileOperation, request = operation.request): void {
    const { id, deviceId, localFile, totalBytes, failure } = operation;
    this.#removeOperation(id);
    this.startOperation({
      id: failure?.recovery === "resume" ? id : undefined,
      deviceId,
      request,
      localFile,
      totalBytes,
    });
  }

  /** Rejects if the server refuses, for example because the device has started the change. */
  async cancelOperation({ id }: FileOperation): Promise<void> {
    // The row that was tapped can still show a phase from before the command was submitted.
    const operation = this.#findOperation(id);
    if (!operation) return;
    if (isRunningLocally(operation)) return this.dismissOperation(operation);
    await this.#connection.api.POST("/commands/{id}/cancel", { params: { path: { id } } });
    await invalidateTopic(this.#connection.queryClient, "commands", operation.deviceId);
  }

  dismissOperation({ id }: FileOperation): void {
    this.#controllers.get(id)?.abort();
    this.#removeOperation(id);
  }

  #findOperation(id: string): FileOperation | undefined {
    return this.store.getState().operations.find((operation) => operation.id === id);
  }

  #listInProgress(deviceId: string): FileOperation[] {
    return this.store
      .getState()
      .operations.filter((operation) => operation.deviceId === deviceId && isInProgress(operation));
  }

  #addOperation(input: OperationInput): StepContext {
    const id = input.id ?? this.#connection.services.cryptography.createUuid();
    const defaults = { phase: "pending", transferredBytes: 0, totalBytes: 0, localFile: null, failure: null } as const;
    const operation: FileOperation = { ...defaults, ...input, id };
    const controller = new AbortController();
    this.#knownIds.add(id);
    this.#controllers.set(id, controller);
    this.store.setState(({ operations }) => ({ operations: [...operations, operation] }));

    let current = operation;
    const update = (changes: Partial<FileOperation>) => {
      // Each refetch of the open commands reports all of them, and most have not changed.
      if (controller.signal.aborted || shallow(current, { ...current, ...changes })) return;
      current = { ...current, ...changes };
      this.store.setState(({ operations }) => ({
        operations: operations.map((other) => (other.id === id ? current : other)),
      }));
    };
    return { connection: this.#connection, operation, signal: controller.signal, update };
  }

  #removeOperation(id: string): void {
    this.#controllers.delete(id);
    this.store.setState(({ operations }) => ({ operations: operations.filter((operation) => operation.id !== id) }));
  }

  #enqueueSubmission(context: StepContext): Promise<FileCommand> {
    const { request } = context.operation;
    const runSerially = this.#submissionQueues[request.type === "upload" ? "upload" : "other"];
    return runSerially(() => {
      if (context.signal.aborted) throw new Error("The operation was cancelled before its submission.");
      return request.type === "upload" ? submitUpload(context, request) : submitCommand(context);
    });
  }

  async #runOperation(context: StepContext, submission: Promise<FileCommand>): Promise<void> {
    let state: OperationOutcome["state"];
    try {
      state = await this.#finishOperation(context, await followCommand(context, await submission));
    } catch (error) {
      state = context.signal.aborted ? "cancelled" : this.#failOperation(context, createLocalFailure(error));
    }
    for (const listener of this.#outcomeListeners) listener({ operation: context.operation, state });
  }

  async #finishOperation(context: StepContext, command: FileCommand): Promise<OperationOutcome["state"]> {
    if (command.type === "download" && command.result) {
      const localFile = await receiveDownload(context, command.result);
      this.#downloadUris.add(localFile.uri);
      context.update({ localFile, phase: "ready" });
      return "succeeded";
    }
    if (command.state === "succeeded") applyToCachedDirectory(this.#connection, command);
    const state = command.state === "succeeded" || command.state === "cancelled" ? command.state : "failed";
    if (state === "failed") this.#failOperation(context, createCommandFailure(command));
    else this.#removeOperation(command.id);
    this.#refreshIfIdle(context.operation);
    return state;
  }

  #failOperation({ update }: StepContext, failure: FileFailure): "failed" {
    update({ phase: "failed", failure });
    return "failed";
  }

  /** Of many operations in one directory, only the last asks for a listing. */
  #refreshIfIdle({ deviceId, request }: FileOperation): void {
    const { directoryPath } = getRequestTarget(request);
    const hasOpenChange = this.#listInProgress(deviceId).some(
      (other) => other.request.type !== "download" && getRequestTarget(other.request).directoryPath === directoryPath,
    );
    // If the request fails, the listing keeps showing its age, and the next visit asks again.
    if (!hasOpenChange) void Promise.allSettled([requestListing(this.#connection, deviceId, directoryPath)]);
  }
}
