export type VideoInput = 'webcam' | File;

/** Plays `input` in `video` until `signal` aborts, and resolves once playback has started. */
export async function playVideoInput(
  video: HTMLVideoElement,
  input: VideoInput,
  signal: AbortSignal,
): Promise<void> {
  if (input === 'webcam') {
    const stream = await navigator.mediaDevices.getUserMedia({ video: true });
    const stopTracks = (): void => stream.getTracks().forEach((track) => track.stop());
    if (signal.aborted) return stopTracks();
    signal.addEventListener('abort', stopTracks);
    video.srcObject = stream;
  } else {
    const url = URL.createObjectURL(input);
    signal.addEventListener('abort', () => {
      video.pause();
      URL.revokeObjectURL(url);
    });
    video.src = url;
  }
  await video.play();
}
