version: v2
plugins:
  - local: protoc-gen-es
    out: src/services/projection/proto
    opt: target=ts
