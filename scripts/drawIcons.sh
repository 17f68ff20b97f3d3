#!/bin/sh
# Redraws the PNGs in assets/ from icon.svg. Needs rsvg-convert.
set -eu
cd "$(dirname "$0")/../assets"

draw() { # output, size in pixels, CSS that picks the layers
  sed "s|</svg>|<style>$3</style></svg>|" icon.svg | rsvg-convert -w "$2" -o "$1"
}

draw icon.png 1024 ''
draw favicon.png 96 ''
draw splash.png 512 '#ground{display:none}'
# Android launchers show only the middle two thirds of these two layers.
draw adaptive-ground.png 1024 '#mark{display:none}'
draw adaptive-mark.png 1024 '#ground{display:none} #mark{transform:matrix(.72,0,0,.72,140,150)}'
