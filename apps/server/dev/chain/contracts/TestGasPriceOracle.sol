// SPDX-License-Identifier: UNLICENSED
pragma solidity ^0.8.28;

/// Quotes fees like the OP Stack's GasPriceOracle. anvil does not charge them.
contract TestGasPriceOracle {
    uint256 private constant SIGNATURE_SIZE_BYTES = 68;
    uint256 private constant L1_FEE_PER_BYTE = 1 gwei;

    function getL1FeeUpperBound(uint256 unsignedSizeBytes) external pure returns (uint256) {
        return (unsignedSizeBytes + SIGNATURE_SIZE_BYTES) * L1_FEE_PER_BYTE;
    }

    function getOperatorFee(uint256) external pure returns (uint256) {
        return 0;
    }
}
