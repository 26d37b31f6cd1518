html,
body,
#root {
  height: 100%;
  margin: 0;
}

body {
  overflow: hidden;
  overscroll-behavior: none;
  background: #f5f5f4;
  -webkit-font-smoothing: antialiased;
  -webkit-tap-highlight-color: transparent;
}

#root {
  display: flex;
}

/* Two rings, so that focus shows on white, on orange and on a photograph. */
:focus-visible:not(input, textarea) {
  outline: 2px solid #1f2328;
  outline-offset: -2px;
  box-shadow: inset 0 0 0 4px #fff;
}

/* A field shows focus by the border of the box around it. */
input,
textarea {
  outline: none;
  text-overflow: ellipsis;
}

/* A closed drawer is only off screen. Once it has slid away, Tab must skip it. */
nav[aria-hidden='true'] {
  visibility: hidden;
  transition: visibility 0s 0.3s;
}

/* No more specific than a tag, so that a row's own styles win. */
button:where([data-plain]) {
  margin: 0;
  background: none;
  cursor: pointer;
  touch-action: manipulation;
}

@media (hover: hover) {
  [data-plain]:hover {
    background: rgb(0 0 0 / 4%);
  }
}

[data-plain]:active {
  background: rgb(0 0 0 / 12%);
}
