#!/bin/sh
# Regenerates the fixtures in testdata/ from FFmpeg's synthetic sources.
set -eu
cd "$(dirname "$0")/testdata"

run_ffmpeg() { ffmpeg -v error -y "$@"; }
# Arguments: size, frame rate, duration in seconds, then output options and the file name.
encode_video() {
  source="color=c=green:s=$1:r=$2:d=$3"
  shift 3
  run_ffmpeg -f lavfi -i "$source" -pix_fmt yuv420p "$@"
}

encode_video 320x240 30 2 -movflags +faststart swing.mp4
encode_video 320x240 240 1 -f mov moov-at-end.mov
encode_video 320x240 30 2 -c:v libx265 -x265-params log-level=error:info=0 -tag:v hvc1 hevc.mp4
encode_video 320x240 30 2 -g 15 -bf 0 -movflags frag_keyframe+empty_moov fragmented.mp4
encode_video 320x240 30 2 -vf "select='lt(n,30)+mod(n,2)'" -fps_mode vfr -bf 0 variable-frame-rate.mp4
encode_video 64x64 1 60 60-seconds.mp4
encode_video 64x64 1 61 61-seconds.mp4
encode_video 1080x1920 1 1 1080x1920.mp4
encode_video 1920x1082 1 1 1920x1082.mp4
run_ffmpeg -i swing.mp4 -c copy -metadata:s:v rotate=90 rotated.mp4
run_ffmpeg -ss 0.5 -i swing.mp4 -c copy edit-list.mp4
run_ffmpeg -i swing.mp4 -frames:v 1 thumbnail.jpg
run_ffmpeg -i swing.mp4 -frames:v 1 screenshot.png
run_ffmpeg -f lavfi -i anullsrc=r=8000:cl=mono:d=1 -c:a aac voice.m4a
run_ffmpeg -f lavfi -i anullsrc=r=8000:cl=mono:d=1 -c:a libopus voice.webm
